/* Where a browser draws a control unlike any phone. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

div:has(+ input[role='switch']) {
  background-color: white !important;
}

svg {
  flex-shrink: 0;
}

/* FlashList holds a list still by itself, and the browser would do it a second time. */
* {
  overflow-anchor: none;
}
