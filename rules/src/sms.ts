/** What a text costs as an SMS. */

const GSM_SINGLE = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
    '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);
const GSM_DOUBLE = new Set('\f^{}\\[~]|€');

const GSM_ROOM = { alone: 160, part: 153 };
const UCS2_ROOM = { alone: 70, part: 67 };

export interface SmsSize {
  characters: number;
  parts: number;
  /** The characters outside GSM-7. One of them halves the room in every part. */
  costly: string[];
}

export function smsSize(text: string): SmsSize {
  const letters = [...text];
  const costly = [...new Set(letters)].filter(
    (letter) => !GSM_SINGLE.has(letter) && !GSM_DOUBLE.has(letter),
  );
  const room = costly.length ? UCS2_ROOM : GSM_ROOM;
  let [total, parts, used] = [0, 1, 0];
  for (const letter of letters) {
    const width = !costly.length && GSM_DOUBLE.has(letter) ? 2 : letter.length;
    // A character is never split between two parts.
    if (used + width > room.part) [parts, used] = [parts + 1, 0];
    used += width;
    total += width;
  }
  return {
    characters: letters.length,
    parts: total <= room.alone ? Math.min(total, 1) : parts,
    costly,
  };
}

/** Undoes the typographic punctuation that phone keyboards put in unasked. */
export const plainPunctuation = (text: string): string =>
  text
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/…/g, '...');
