export const PAGE = `Nemocnica Javorová Dolina, chirurgická klinika

Pacient: Tomáš Vrbovský                      Rodné číslo: 880314/7265
Dátum: 12. 5. 2026                           Trvanie: 45 min
Operatér:                                    MUDr. Kováčová
Výkon: Laparoskopická apendektómia a
          drenáž malej panvy

V celkovej anestézii zakladáme kapnoperitoneum a zavádzame tri porty.
Apendix je zhrubnutý, s fibrínovým náletom, bez známok perforácie.
Strana 1`;

export function createWordLines(
  text,
  { degrees = 0, perspective = 0, getOffset = (_x) => 0 } = {},
) {
  const [sine, cosine] = [Math.sin, Math.cos].map((ratio) => ratio((degrees * Math.PI) / 180));
  const transformPoint = (x, flatY) => {
    const y = flatY + getOffset(x);
    const scale = 1 / (1 + perspective * x);
    return [(x * cosine - y * sine) * scale, (x * sine + y * cosine) * scale];
  };
  return text.split('\n').map((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const corners = [index, index + word.length].flatMap((column) =>
        [0, 22].map((offset) => transformPoint(column * 12, lineIndex * 38 + offset)),
      );
      const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
      const [left, top] = [Math.min(...xs), Math.min(...ys)];
      return {
        text: word,
        left,
        top,
        width: Math.max(...xs) - left,
        height: Math.max(...ys) - top,
      };
    }),
  );
}

export function createWordBoxes(text, options?) {
  return createWordLines(text, options).flat();
}
