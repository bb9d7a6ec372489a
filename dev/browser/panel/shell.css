.shell {
  display: flex;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 48px;
}

.phone,
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.phone iframe {
  display: block;
}

.shell .panel {
  display: none;
}

@media (min-width: 900px) {
  .phone {
    width: 390px;
    height: min(844px, 100vh - 48px);
    overflow: hidden;
    border-radius: 28px;
    box-shadow:
      0 0 0 8px #1c252d,
      0 0 0 9px #3a4752,
      0 24px 64px rgb(0 0 0 / 35%);
  }

  .shell .panel {
    display: grid;
  }
}
