/** What the operating system shows on our behalf; app.config.ts builds these into the phone app. */
export const permissionTexts = {
  en: {
    appName: 'Local History',
    location: 'Your position shows where you are on the map, and what is near you.',
  },
  sv: {
    appName: 'Historia nära',
    location: 'Din position visar var på kartan du är och vad som finns nära dig.',
  },
};
