.panel {
  display: flex;
  flex: 0 1 380px;
  flex-direction: column;
  gap: 20px;
  box-sizing: border-box;
  min-width: 290px;
  height: 844px;
  max-height: 100%;
  overflow-y: auto;
  color: #0b0b0c;
  font-size: 14px;
}
.panel :is(h1, h2) {
  margin: 0 0 8px;
  font: 12px Montserrat-Bold;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.panel h1 {
  font-size: 20px;
}
.panel :is(h2, p, small) {
  color: #55555c;
}
.panel p {
  margin: 0;
  line-height: 1.4;
}
.panel strong {
  font: 14px Roboto-Medium;
}
.panel button {
  border: 0;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
  outline-offset: -2px;
}
.panel button:hover {
  background: #f6f6f7;
}
.panel :is(.logins, .mails) button {
  display: grid;
  gap: 2px;
  padding: 9px 12px;
  text-align: start;
  overflow-wrap: anywhere;
}
.logins {
  display: grid;
  gap: 1px;
  overflow: hidden;
  border-radius: 6px;
}
.logins button {
  grid-template-columns: 1fr auto;
  align-items: baseline;
}
.mailbox {
  display: flex;
  flex: 1 0 130px;
  flex-direction: column;
  min-height: 0;
}
.mails {
  flex: 1;
  overflow-y: auto;
  border-radius: 6px;
  background: #fff;
}
.mails p {
  padding: 12px;
}
.panel .mails button {
  width: 100%;
  border-bottom: 1px solid #e4e4e7;
}
.mailbox dialog {
  display: flex;
  flex-direction: column;
  width: 640px;
  height: 720px;
  padding: 0;
  border: 0;
  border-radius: 10px;
}
.mailbox dialog::backdrop {
  background: rgb(0 0 0 / 0.55);
}
.mailbox form {
  display: flex;
  justify-content: space-between;
  padding: 16px;
}
.mailbox iframe {
  flex: 1;
  border: 0;
}
.mailbox pre {
  margin: 16px;
  white-space: pre-wrap;
}
.segments {
  display: grid;
  grid-template-columns: 80px 1fr;
  align-items: center;
  margin-top: 6px;
}
.segments div {
  display: flex;
  overflow: hidden;
  border-radius: 6px;
}
.panel .segments button {
  flex: 1;
  height: 32px;
  font-size: 13px;
}
.panel .segments [aria-pressed='true'] {
  background: #0b0b0c;
  color: #fff;
}
.panel-handle {
  display: none;
}

@media (max-width: 759.9px) {
  .panel {
    position: fixed;
    inset: 0;
    height: auto;
    padding: 20px 28px 20px 20px;
    background: #e9e9ec;
  }
  .panel:not(.open) {
    display: none;
  }
  .panel-handle {
    position: fixed;
    top: 40%;
    right: 0;
    display: block;
    padding: 12px 2px;
    border: 0;
    border-radius: 6px 0 0 6px;
    background: #55555c;
    color: #fff;
    font: 12px Roboto-Medium;
    writing-mode: vertical-rl;
  }
}
