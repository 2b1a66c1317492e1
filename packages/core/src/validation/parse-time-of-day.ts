const TIME_PATTERN = /^(\d{1,2})[:h.]?(\d{2})?(?::00)?(am|pm)?$/;

/** Converts "19h", "19 h 30", "1930" or "7:30 pm" to HH:mm. */
export function parseTimeOfDay(text: string): string | null {
  const match = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, hourText, minuteText = '00', meridiem] = match;
  let hour = Number(hourText);
  if (meridiem) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (meridiem === 'pm' ? 12 : 0);
  }
  if (hour === 24 && minuteText === '00') return '00:00';
  if (hour > 23 || Number(minuteText) > 59) return null;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
