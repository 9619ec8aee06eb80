export { PlacesManagerScreen as default } from '../../../features/places-manager/screens/places-manager-screen.tsx';
