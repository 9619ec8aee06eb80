export { PlacesScreen as default } from '../../../features/places/screens/places-screen.tsx';
