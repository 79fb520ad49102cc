const COLOR_EMOJI = /\p{Emoji_Presentation}\uFE0F?|\p{Emoji}\uFE0F/gu;

/** Replaces colour emoji with "◇". A font draws them in their own colours, whatever the text colour. */
export function maskEmoji(text: string): string {
  return text.replace(COLOR_EMOJI, '◇');
}
