const { existsSync } = require('node:fs');
const path = require('node:path');

// EAS Build supplies git-ignored files through file environment variables.
const firebaseFilePaths = {
  android: process.env.GOOGLE_SERVICES_JSON ?? path.join(__dirname, '../google-services.json'),
  ios: process.env.GOOGLE_SERVICE_INFO_PLIST ?? path.join(__dirname, '../GoogleService-Info.plist'),
};

const missingPaths = Object.values(firebaseFilePaths).filter((filePath) => !existsSync(filePath));
if (missingPaths.length === 1) {
  throw new Error(`Crashlytics needs both Firebase files, and "${missingPaths[0]}" does not exist`);
}

module.exports = { firebaseFilePaths, hasFirebaseFiles: missingPaths.length === 0 };
