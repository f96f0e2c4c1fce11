const RTL_LETTER = /[\u0590-\u06FF]/;
const LTR_LETTER = /[a-z]/i;

/** Keeps a line number, a time or a range such as 07:00–07:59 left-to-right inside any sentence. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Stops a name in another script from reordering the words around it. Other text comes back as it was. */
export function isolateForeign(text: string, inRtl: boolean): string {
  return (inRtl ? LTR_LETTER : RTL_LETTER).test(text) ? `\u2068${text}\u2069` : text;
}

/** Text takes its direction from its first letter, so a sentence that opens with a foreign name needs a mark. */
export function anchorDirection(sentence: string, inRtl: boolean): string {
  return /^[\u2066\u2068]/.test(sentence) ? `${inRtl ? "\u200F" : "\u200E"}${sentence}` : sentence;
}
