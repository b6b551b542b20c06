@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../assets/fonts/Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf');
}

:root {
  color-scheme: light dark;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 48px);
  height: 100dvh;
  background: light-dark(#e2d9cc, #0c0908);
  color: light-dark(#211915, #f7f0e8);
  font: 14px/20px PlusJakartaSans-Medium;
  text-rendering: geometricPrecision;
}

.phone {
  display: flex;
  flex: none;
  width: 100%;
  height: 100%;
  overflow: clip;
}

/* On a phone, a hidden screen keeps its layout. The navigators' `display: none` would discard it. */
.phone div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  clip-path: inset(50%);
}

/* As in Yoga, a picture does not shrink. */
.phone svg {
  flex-shrink: 0;
}

.phone :is(div, textarea) {
  scrollbar-width: none;
}

/* A phone draws no focus outline; TextField colours its own border. */
.phone :is(input, textarea) {
  outline: none;
}

.phone-framed {
  width: 390px;
  height: min(844px, 100dvh - 32px);
  border-radius: 48px;
  box-shadow:
    0 0 0 8px light-dark(#211915, #3a302a),
    0 24px 60px #0005;
}

.panel {
  display: grid;
  gap: 12px;
  width: 280px;
  max-height: 100%;
  overflow: auto;
}
.panel h2 {
  font: 24px/29px Fraunces-SemiBold;
}
.panel label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
}
.panel select {
  width: 140px;
  padding: 6px 8px;
  border-radius: 10px;
  background: light-dark(#fff, #241d19);
}

.preview-note {
  position: fixed;
  inset: 8px 8px auto auto;
  max-width: min(340px, 100% - 76px);
  border-radius: 10px;
  background: #1f3a5f;
  color: #fff;
  font: 12px/16px PlusJakartaSans-Medium;
}
.preview-note form {
  display: flex;
  align-items: center;
  padding: 6px 0 6px 12px;
}
.preview-note button {
  flex: none;
  width: 44px;
  height: 44px;
  font-size: 22px;
}

.date-picker {
  padding: 14px;
  border-radius: 14px;
  background: light-dark(#fff, #241d19);
  font-size: 16px;
}
