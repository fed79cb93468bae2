.preview {
  position: fixed;
  inset: 0;
  display: flex;
  gap: clamp(20px, 5vw, 72px);
  align-items: center;
  justify-content: center;
  padding: 0 16px;
  font:
    13px / 1.5 Inter_400Regular,
    sans-serif;
  color: #9db0c0;
  background: radial-gradient(circle at 35% 30%, #17384f, #0b1117 75%);

  & iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    background: #0b1117;
    border: 10px solid #020406;
    border-radius: 56px;
    box-shadow:
      0 0 0 2px #46586a,
      0 30px 80px #000a;
  }
  & aside {
    display: grid;
    gap: 22px;
    width: 370px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
  }
  & section {
    display: grid;
    gap: 6px;
  }
  & :is(h1, h2, strong, output) {
    margin: 0;
    font-family: Inter_600SemiBold, sans-serif;
    font-weight: normal;
    color: #f3f8fb;
  }
  & h1 {
    margin-bottom: 4px;
    font-size: 24px;
  }
  & h2 {
    display: flex;
    justify-content: space-between;
    font-size: 14px;
  }
  & p {
    margin: 0;
  }
  & a {
    color: #5fe3ff;
    text-decoration: none;
  }
  & code {
    font-size: 12px;
    color: #f3f8fb;
    white-space: nowrap;
  }
  & output {
    margin-right: 8px;
    font-size: 26px;
    letter-spacing: 4px;
    user-select: all;
  }
  & fieldset {
    display: flex;
    gap: 4px;
    align-items: center;
    padding: 0;
    margin: 0;
    border: 0;
  }
  & legend {
    float: left;
    width: 64px;
    padding: 0;
  }
  & button {
    flex: auto;
    padding: 8px 10px;
    font: inherit;
    color: inherit;
    cursor: pointer;
    background: #ffffff12;
    border: 0;
    border-radius: 9px;
    &:hover {
      background: #ffffff22;
    }
    &:disabled {
      cursor: progress;
      opacity: 0.6;
    }
    &[aria-pressed="true"] {
      color: #5fe3ff;
      background: #5fe3ff22;
      box-shadow: inset 0 0 0 1px #5fe3ff88;
    }
  }
  & .login {
    display: flex;
    justify-content: space-between;
  }
  & .push {
    display: grid;
    text-align: left;
  }
  & [role="alert"] {
    color: #ff8a80;
  }
}
