html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw scroll indicators over the content. */
* {
  scrollbar-width: none;
}

/* Inter, where installed, is the closest match to the phones' system fonts. */
#root *,
.share :not(pre) {
  font-family: -apple-system, BlinkMacSystemFont, Inter, Roboto, system-ui, sans-serif;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
.with-insets > div[style*='safe-area-inset'] {
  padding: 50px 0 28px !important;
}
.camera-island,
.home-indicator {
  position: fixed;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.camera-island {
  top: 11px;
  width: 110px;
  height: 30px;
  background: #000;
}
.home-indicator {
  bottom: 8px;
  width: 130px;
  height: 5px;
  background: #8684a8;
}

.preview-shell {
  display: flex;
  flex: 1;
  min-height: 0;
  align-items: center;
  justify-content: center;
  gap: 48px;
  color: #1d1a49;
  background: #dcdaea;
}
.preview-shell iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #14122e;
  border-radius: 54px;
}
.preview-shell aside {
  width: 320px;
  height: min(844px, 100vh - 48px);
  overflow-y: auto;
}
.preview-shell h2 {
  margin: 24px 0 4px;
  font-size: 14px;
}
.preview-shell p {
  margin: 0 0 12px;
  color: #55527a;
}
.preview-shell label {
  display: flex;
  align-items: center;
  accent-color: #1068b5;
  gap: 8px;
  padding: 4px 0;
}
.preview-shell .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.preview-shell .buttons button {
  text-transform: capitalize;
}
.preview-shell button,
.share button {
  padding: 10px 16px;
  border: 0;
  border-radius: 20px;
  font: inherit;
  color: #1d1a49;
  background: #f7f6fb;
  cursor: pointer;
}
.preview-shell button:hover {
  background: #deecfb;
}
.preview-shell .reminder {
  display: grid;
  width: 100%;
  margin-bottom: 8px;
  text-align: left;
}

.share {
  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  height: 85%;
  margin: auto 0 0;
  padding: 20px 16px 32px;
  border: 0;
  border-radius: 24px 24px 0 0;
}
.share h2 {
  margin: 0;
  font-size: 15px;
  overflow-wrap: anywhere;
}
.share iframe,
.share pre {
  flex: 1;
  margin: 0;
  padding: 8px;
  overflow: auto;
  border: 1px solid #dcdaea;
  border-radius: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.share form {
  display: flex;
  justify-content: space-between;
}
.share button {
  background: #deecfb;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}
