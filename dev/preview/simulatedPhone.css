/* A phone shows neither scroll bars nor a focus ring around the field that has the keyboard. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A multiline field starts at one line and grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

.status-bar,
.home-indicator {
  position: fixed;
  /* Above react-native-web's modals. */
  z-index: 10000;
  pointer-events: none;
  /* Black over a light screen, white over a dark or dimmed one. */
  backdrop-filter: blur(12px) grayscale(1) invert(1) brightness(1.2) contrast(100);
}
.status-bar {
  inset: 0 0 auto;
}
.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  /* On a bar this thin, a blur samples transparent pixels on a high-density screen. */
  backdrop-filter: grayscale(1) invert(1) brightness(1.2) contrast(100);
}

/* Draws react-native-web's switch like the iOS one. It sets its sizes inline. */
div:has(> input[role="switch"]) {
  min-width: 51px;
  min-height: 31px;

  & > div:first-child {
    height: 100%;
    clip-path: inset(0 round 16px);
  }
  & > div:nth-child(2) {
    visibility: hidden;
  }
  &::after {
    content: "";
    position: absolute;
    inset: 2px 22px 2px 2px;
    background: #fff;
    border-radius: 50%;
    pointer-events: none;
    transition: translate 0.15s;
  }
  &:has(:checked)::after {
    translate: 20px;
  }
}

/* A native stack header insets its buttons. This is the row of the web header that replaces it. */
div:has(> div > :is([aria-label="Back"], [aria-label="Close"])):has(> div[style*="max-width"]) {
  padding-inline: 10px;
}

.system-picker {
  padding: 12px 20px;
  margin: 24px 0;
  font: 22px system-ui;
  background: #8884;
  border: 0;
  border-radius: 12px;
}

.system-dialog {
  width: 270px;
  padding: 0;
  font: 13px / 1.35 system-ui;
  text-align: center;
  overflow-wrap: anywhere;
  white-space: pre-line;
  background: color-mix(in srgb, Canvas 93%, CanvasText);
  border: 0;
  border-radius: 14px;
  pointer-events: auto;

  &::backdrop {
    background: #0007;
  }
  & h2 {
    margin: 20px 16px 4px;
    font-size: 17px;
    font-weight: 600;
    outline: none;
  }
  & p {
    margin: 0 16px 18px;
  }
  & footer {
    display: flex;
  }
  & button {
    flex: 1;
    min-height: 44px;
    font: 17px system-ui;
    color: #0a84ff;
    cursor: pointer;
    background: none;
    border: 0;
    box-shadow: -1px -1px #8884;
  }
  & .preferred {
    font-weight: 600;
  }
  & .destructive {
    color: #ff453a;
  }
}
