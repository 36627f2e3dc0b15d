@font-face {
  font-family: PretendardStd-Regular;
  src: url('pretendard-std/dist/public/static/PretendardStd-Regular.otf');
}

@font-face {
  font-family: PretendardStd-Medium;
  src: url('pretendard-std/dist/public/static/PretendardStd-Medium.otf');
}

@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('pretendard-std/dist/public/static/PretendardStd-SemiBold.otf');
}

@font-face {
  font-family: PretendardStd-Bold;
  src: url('pretendard-std/dist/public/static/PretendardStd-Bold.otf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  overflow: hidden;
}

/* Phones draw no focus ring inside a text field. */
#app input,
#app textarea,
[role='dialog'] input {
  outline: none;
}

/* A multiline input grows with its text on phones. */
#app textarea {
  field-sizing: content;
}

#controls {
  display: none;
}

#notice {
  position: fixed;
  inset: 8px 8px auto;
  padding: 8px 12px;
  border-radius: 8px;
  background: #fff3c4;
  color: #12161f;
  font: 13px/18px sans-serif;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  pointer-events: none;
}

#notice:empty {
  display: none;
}

@media (min-width: 800px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #e4e7ec;
  }

  /* The transform confines fixed elements, such as sheets, to the frame. */
  html > body {
    width: 430px;
    height: min(900px, 100% - 32px);
    transform: translateX(-140px);
  }

  #app {
    border-radius: 24px;
    box-shadow: 0 0 0 8px #12161f;
  }

  #controls {
    display: grid;
    gap: 12px;
    position: absolute;
    top: 0;
    left: calc(100% + 40px);
    width: 240px;
    color: #12161f;
    font: 14px/20px PretendardStd-Regular;
  }

  #controls h1 {
    margin: 0;
    font: 20px/28px PretendardStd-Bold;
  }

  #controls label {
    display: grid;
    gap: 4px;
  }

  #controls select {
    padding: 8px;
    border: 1px solid #8791a2;
    border-radius: 8px;
    font: inherit;
  }
}
