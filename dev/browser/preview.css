/* Fonts that the native projects bundle, and the layout of the preview page. */
@font-face {
  font-family: 'Bitter-Bold';
  src: url('../../src/assets/fonts/Bitter-Bold.ttf');
}
@font-face {
  font-family: 'SourceSans3-Regular';
  src: url('../../src/assets/fonts/SourceSans3-Regular.ttf');
}
@font-face {
  font-family: 'SourceSans3-Italic';
  src: url('../../src/assets/fonts/SourceSans3-Italic.ttf');
}
@font-face {
  font-family: 'SourceSans3-SemiBold';
  src: url('../../src/assets/fonts/SourceSans3-SemiBold.ttf');
}
@font-face {
  font-family: 'SourceSans3-Bold';
  src: url('../../src/assets/fonts/SourceSans3-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
/* A native text input has no intrinsic minimum width. */
input {
  min-width: 0;
}
body {
  overflow: hidden;
  background: #10130d;
  color: #e8dfd0;
  font-family: 'SourceSans3-Regular', sans-serif;
  color-scheme: dark;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}

.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.shell {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 48px;
}
.shell iframe {
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 10px solid #000;
  border-radius: 28px;
  outline: 1px solid #3d3428;
}
.shell aside {
  display: grid;
  gap: 12px;
  width: 300px;
  max-height: 100%;
  overflow: auto;
  overflow-wrap: anywhere;
}
.shell h1 {
  margin: 0;
  color: #c4a882;
  font: 22px 'Bitter-Bold';
}
.shell p {
  margin: 0;
  color: #b0a596;
}
.shell label {
  display: grid;
  gap: 4px;
}
.shell label:has([type='checkbox']) {
  display: flex;
  gap: 8px;
}

dialog {
  max-width: 280px;
  border: 1px solid #7a5c3e;
  border-radius: 14px;
  background: #2a2f22;
  color: #e8dfd0;
}
dialog::backdrop {
  background: #000a;
}
dialog h2 {
  margin: 0;
  font-size: 18px;
}
dialog p {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
dialog :is(button, input) {
  min-height: 44px;
  margin: 4px;
  padding: 0 16px;
  font: inherit;
}

@media (max-width: 899px) {
  .shell aside {
    display: none;
  }
  .shell iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
}
[role='searchbox']:focus {
  outline: none;
}
