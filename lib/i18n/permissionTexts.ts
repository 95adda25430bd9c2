/** What the operating system shows on our behalf; app.config.ts builds these into the phone app. */
export const permissionTexts = {
  en: {
    appName: 'Local History',
    location: 'Your position shows what is near you, and lets you check in at places.',
    camera: 'Take a photo to compare with the old picture. It stays on this phone.',
    tracking: 'Lets us count returning users with a random number. It never leaves our own server.',
  },
  sv: {
    appName: 'Historia nära',
    location: 'Din position visar vad som finns nära dig och låter dig checka in på platser.',
    camera: 'Ta ett foto att jämföra med den gamla bilden. Det stannar i den här telefonen.',
    tracking: 'Låter oss räkna återkommande användare med ett slumptal. Det lämnar aldrig vår egen server.',
  },
};
