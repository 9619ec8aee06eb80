export { DrawerLayout as default } from '../../../navigation/drawer-layout.tsx';
