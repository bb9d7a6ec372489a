:root {
  color-scheme: light dark;
  --backdrop: light-dark(#e6ebee, #06090c);
  --surface: light-dark(#ffffff, #141b21);
  --surface-raised: light-dark(#eaeff1, #1c252d);
  --border: light-dark(#d5dde2, #2a353f);
  --text: light-dark(#14202a, #e7eef2);
  --text-secondary: light-dark(#52616c, #9aa8b3);
  --accent: light-dark(#096b61, #35d0ba);
  --on-accent: light-dark(#ffffff, #06201c);
  --warning: light-dark(#7f5200, #f2b84b);
}

/* react-native-web sets the system font on every text element and input. */
body * {
  font-family: 'Inter Variable', sans-serif !important;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* expo-camera mirrors a webcam, which would show a report's text backwards. */
video {
  transform: none !important;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--backdrop);
  color: var(--text);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}
