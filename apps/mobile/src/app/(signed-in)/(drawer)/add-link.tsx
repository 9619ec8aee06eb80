export { LinkEntryScreen as default } from '../../../features/link-entry/screens/link-entry-screen.tsx';
