export { AcceptShareScreen as default } from '../../features/accept-share/screens/accept-share-screen.tsx';
