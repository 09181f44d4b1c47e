// The ports match firebase.dev.json. A project id that starts with "demo-" never reaches a real Firebase project.
export const PROJECT_ID = 'demo-sciolto';
export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
