/* A phone has no scroll bars, and a text field draws its own focus border. */
* {
  scrollbar-width: none;
}

input {
  outline: none;
}

/*
 * In a wide window the body becomes the phone. Its transform makes it the containing block of
 * fixed elements, so that dialogs and sheets stay inside it.
 */
@media (min-width: 900px) {
  html {
    align-items: center;
    background: #d9dbe1;
    display: flex;
    justify-content: center;
    overflow: hidden;
  }

  html body {
    border-radius: 32px;
    box-shadow:
      0 0 0 8px #111,
      0 24px 60px rgba(0, 0, 0, 0.3);
    height: min(844px, 100vh - 40px);
    overflow: visible;
    transform: translateZ(0);
    width: 390px;
  }

  #root,
  body > div:not(#root) > div {
    border-radius: 32px;
    overflow: hidden;
    transform: translateZ(0);
  }
}
