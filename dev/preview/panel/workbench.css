.workbench {
  --accent: #ffcc00;
  --card: light-dark(#fff, #1c1c1e);
  --border: light-dark(#e0e3e8, #ffffff24);
  --secondary: light-dark(#5f6368, #a0aab5);

  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 40px;
  min-height: 0;
  padding: 0 24px;
  background: light-dark(#f1f3f6, #101012);
  color: light-dark(#111, #fff);
  font: 14px/19px Outfit-Regular;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid light-dark(#17171a, #2e2e33);
  border-radius: 38px;
  box-shadow: 0 24px 60px #0004;
}

.panel {
  flex: 0 1 760px;
  box-sizing: border-box;
  height: min(896px, 100vh);
  padding: 16px 0;
  overflow-y: auto;
  scrollbar-width: thin;

  header {
    display: flex;
    align-items: center;
    gap: 12px;
    margin-bottom: 16px;
  }

  img {
    width: 44px;
  }

  h1,
  time {
    display: block;
    margin: 0;
    font: 22px/28px Outfit-Bold;
  }

  h2 {
    margin: 0;
    color: var(--secondary);
    font: 12px/16px Outfit-SemiBold;
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }

  p {
    margin: 0;
    color: var(--secondary);
    font-size: 13px;
  }

  strong {
    font: 14px/20px Outfit-SemiBold;
  }

  mark {
    margin-left: 4px;
    padding: 1px 8px;
    border-radius: 10px;
    background: var(--accent);
    letter-spacing: 1px;
  }

  section {
    display: grid;
    gap: 8px;
    margin-bottom: 12px;
    padding: 14px 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--card);
  }

  ul {
    display: grid;
    gap: 8px;
    margin: 0;
    padding: 0;
  }

  li {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 12px;
  }

  label {
    display: flex;
    align-items: center;
    gap: 4px;
    accent-color: var(--accent);
  }

  button {
    height: 32px;
    padding: 0 12px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: none;
    color: inherit;
    font: 13px Outfit-SemiBold;
    white-space: nowrap;
    cursor: pointer;

    &:hover {
      border-color: var(--accent);
    }

    &:disabled {
      opacity: 0.45;
      pointer-events: none;
    }

    &.primary {
      border-color: var(--accent);
      background: var(--accent);
      color: #000;
    }
  }

  .columns {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
    column-gap: 12px;
  }

  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
}
