.system-banner {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  display: grid;
  gap: 1px;
  width: calc(100% - 16px);
  padding: 12px 16px 12px 60px;
  border: 0;
  border-radius: 22px;
  background: url('../favicon.svg') 14px center / 34px no-repeat light-dark(#f1f1f4, #303034);
  box-shadow: 0 8px 28px #0005;
  color: light-dark(#111, #fff);
  font: 14px/19px Outfit-Regular;
  text-align: left;
  cursor: pointer;
  transition: translate 0.25s ease-out;

  @starting-style {
    translate: 0 -120%;
  }

  strong {
    font: 15px/20px Outfit-SemiBold;
  }
}
