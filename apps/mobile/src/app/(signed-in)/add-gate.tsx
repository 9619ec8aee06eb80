export { AddGateScreen as default } from '../../features/add-gate/screens/add-gate-screen.tsx';
