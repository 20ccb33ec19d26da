html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  text-rendering: geometricPrecision;
}

/* Yoga's defaults, which react-native-web applies to views but not to icons and text. */
:where(#root svg, #root [dir]) {
  flex-shrink: 0;
}

:where(#root [dir], #root input) {
  min-width: 0;
  max-width: 100%;
}

/* A phone has no scrollbar gutter, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

#root :is(input, textarea) {
  outline: none;
}

/* A hidden screen keeps its size, as on a phone. Otherwise FlashList mounts all of its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* The sensor housing and the home indicator show what the insets keep clear. */
.device-screen::before,
.device-screen::after {
  content: '';
  position: fixed;
  left: 50%;
  z-index: 10000;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

.device-screen::before {
  top: 10px;
  width: 104px;
  height: 28px;
  background: #000;
}

.device-screen::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8e8e93;
}

.desktop {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: light-dark(#e9eaee, #1b1c20);
  color: light-dark(#1b1c20, #e9eaee);
  color-scheme: light dark;
  font: 14px/1.5 PlusJakartaSans-Medium;
}

.desktop iframe {
  flex: none;
  border: 10px solid #0b0b0d;
  border-radius: 54px;
  box-shadow: 0 0 0 2px #55565c;
}

.desktop aside {
  display: grid;
  gap: 12px;
  width: 220px;
}

.desktop label {
  display: flex;
  justify-content: space-between;
}

.desktop :is(h1, p) {
  margin: 0;
}

.desktop h1 {
  font: 22px SpaceGrotesk-Bold;
}

/* Sits in the top inset, where the app draws no controls. */
.camera-controls {
  position: fixed;
  inset: 12px 22px auto;
  z-index: 10001;
  display: flex;
  justify-content: space-between;
}

.camera-controls > * {
  width: 84px;
  height: 24px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: #000;
  font: 11px PlusJakartaSans-Medium;
  text-align: center;
}

.system-notice {
  position: fixed;
  inset: 52px 16px auto;
  z-index: 10001;
  padding: 12px 16px;
  border-radius: 14px;
  background: #2c2c2e;
  color: #fff;
  font: 13px PlusJakartaSans-Medium;
  overflow-wrap: anywhere;
  pointer-events: none;
}

.date-dialog {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
  margin: auto;
  padding: 20px;
  border-radius: 16px;
  background: Canvas;
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 45%);
}

.date-dialog > * {
  min-height: 44px;
  font: 16px PlusJakartaSans-Medium;
}

.date-dialog input {
  grid-column: span 2;
}

.pdf-pages {
  position: absolute;
  inset: 0;
  overflow: auto;
}

.pdf-pages canvas {
  display: block;
  width: 100%;
  margin-bottom: 8px;
}

.fill-parent {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}
