@import './fonts.css';
@import './notification.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone overlays its scroll indicators and draws no focus ring around text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so the element that measures it gets a phone's values. */
body > [style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}
