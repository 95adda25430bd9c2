const DISCLAIMER =
  /Beskrivningen\s*är\s*(?:inte|delvis)\s*kvalitetssäkrad\.?(?:\s*Information\s*kan\s*saknas,\s*vara\s*felaktig\s*eller\s*inaktuell\.?)?(?:\s*Se\s*även\s*Inventeringsbok\b\.?)?\s*/gi;

/** Parts the surveyor's words from the register's standard note that they have not been fully checked. */
export function splitDisclaimer(text: string): { text: string; unchecked: boolean } {
  const rest = text.replace(DISCLAIMER, '');
  return { text: rest.trim(), unchecked: rest.length !== text.length };
}
