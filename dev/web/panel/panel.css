html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #1a1a2e;
}

body,
#app {
  display: flex;
}

#app {
  flex: 1;
  min-width: 0;
}

#app > p {
  max-width: 420px;
  margin: auto;
  color: #ffffff;
  font: 16px/1.5 system-ui, sans-serif;
}

/* As on a phone, Korean breaks inside a word only where the word does not fit. */
body :lang(ko) {
  word-break: keep-all;
  overflow-wrap: anywhere;
}

#dev-panel {
  color: #1c1c1c;
  font: 13px/1.4 system-ui, sans-serif;
}

#dev-panel aside {
  box-sizing: border-box;
  width: 320px;
  height: 100%;
  padding: 0 12px 12px;
  overflow-y: auto;
  background: #f4f4f0;
}

#dev-panel header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

#dev-panel h1 {
  font-size: 15px;
}

#dev-panel h2 {
  margin: 0 0 6px;
  font-size: 13px;
  text-transform: uppercase;
}

#dev-panel section {
  padding: 10px 0;
  border-top: 1px solid #c9c9c2;
}

#dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 26px;
}

#dev-panel aside button {
  min-height: 28px;
  margin: 2px 4px 2px 0;
}

#dev-panel ul {
  margin: 4px 0;
  padding-left: 16px;
  overflow-wrap: anywhere;
}

/* Fits in the side margin of the screens, where it covers no text or control. */
#dev-panel > button {
  position: fixed;
  top: 40%;
  left: 0;
  padding: 10px 0;
  border: 0;
  border-radius: 0 6px 6px 0;
  font-size: 10px;
  line-height: 12px;
  color: #ffffff;
  background: #5c5c66;
  writing-mode: vertical-rl;
}

@media (max-width: 1099px) {
  #dev-panel aside {
    position: fixed;
    inset: 0 0 0 auto;
  }
}
