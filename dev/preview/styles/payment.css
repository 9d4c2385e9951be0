.payment {
  position: absolute;
  inset: 0;
  background: rgb(0 0 0 / 0.5);
}
.payment .system-card {
  bottom: 28px;
  gap: 12px;
  font-size: 16px;
}
.payment :is(header, p) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: 0;
}
.payment p {
  padding: 16px;
  border-radius: 12px;
  background: #fff;
}
.payment button {
  height: 44px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: #0a58ca;
  font: inherit;
  cursor: pointer;
}
.payment .pay {
  background: #0a58ca;
  color: #fff;
  font-weight: 600;
}
