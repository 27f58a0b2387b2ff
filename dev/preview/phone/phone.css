@import '../colors.css';
@import './system/system.css';
@import './views/views.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

* {
  scrollbar-width: none;
}

body {
  overflow: hidden;
}

/* A phone shows a caret in a focused field, and no outline. */
input,
textarea {
  outline: none;
}

#app {
  display: flex;
  height: 100dvh;
  overflow: clip;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures it. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* In a browser, React Navigation asks for the desktop's font. */
[style*='system-ui'] {
  font-family: var(--font-family) !important;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* The action sheet ignores a press while it slides in. This makes a browser test wait for it. */
[style^='opacity: 0'][style*='translateY'] [role='button'] {
  pointer-events: none !important;
}

/* installFontScaling.ts sets this attribute and both properties. */
[data-font-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}
