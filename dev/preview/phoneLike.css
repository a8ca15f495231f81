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
