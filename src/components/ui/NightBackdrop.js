export { default } from './NavyBackdrop.js';
