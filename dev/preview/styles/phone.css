html,
body,
.stage {
  height: 100%;
  margin: 0;
}
body {
  font-family: Roboto-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}
.device {
  position: relative;
  height: 100%;
  overflow: clip;
  background: #0b0b0c;
}
.app {
  display: flex;
  height: 100%;
  isolation: isolate;
}

@media (min-width: 760px) {
  .framed {
    display: flex;
    align-items: center;
    justify-content: safe center;
    gap: clamp(24px, 4vw, 64px);
    box-sizing: border-box;
    padding: 24px;
    background: #e9e9ec;
  }
  .framed .device {
    flex: none;
    max-height: 100%;
    outline: 3px solid #000;
    outline-offset: -1px;
    box-shadow:
      0 0 0 9px #000,
      0 0 0 11px #55555c,
      0 24px 60px 8px rgb(0 0 0 / 0.3);
  }
  .framed .small {
    width: 320px;
    height: 568px;
    border-radius: 12px;
  }
  .framed .phone {
    width: 390px;
    height: 844px;
    border-radius: 40px;
  }
  .framed .tablet {
    width: 820px;
    height: 1080px;
    border-radius: 20px;
  }
}

/* What a phone does by itself. Text and text inputs are the elements with dir="auto". */
.app [dir='rtl'] :is(div, span, h1)[style*='text-align: left'] {
  text-align: right !important;
}
.app [dir='rtl'] :is(div, span, h1)[style*='text-align: right'] {
  text-align: left !important;
}
.large-text [dir='auto']:not([data-testid='fixed-size-text']) {
  zoom: 2;
}
/* A phone detaches the tabs that are not in front. */
.app [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
.app * {
  scrollbar-width: none;
}
.app :is(input, textarea) {
  outline: none;
}

.date-time {
  position: relative;
  display: flex;
  align-items: center;
  min-height: 44px;
}
.date-time input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.date-time:focus-within {
  outline: 1px dotted #8a8a93;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 28px;
  color: #fff;
  font: 14px Roboto-Medium;
  pointer-events: none;
}
.status-bar span {
  flex: 1;
}
.home-bar {
  position: absolute;
  inset: auto 0 7px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: #8a8a93;
  pointer-events: none;
}

.system-card {
  position: absolute;
  inset-inline: 8px;
  display: grid;
  gap: 4px;
  width: calc(100% - 16px);
  box-sizing: border-box;
  padding: 14px 16px;
  border: 0;
  border-radius: 20px;
  background: #f2f2f5;
  box-shadow: 0 8px 32px rgb(0 0 0 / 0.4);
  color: #0b0b0c;
  font:
    14px/1.35 system-ui,
    sans-serif;
  text-align: start;
  overflow-wrap: anywhere;
}
button.system-card {
  cursor: pointer;
}
.share {
  bottom: 28px;
}
.share div {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}
.share button {
  flex: 1;
  height: 44px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
