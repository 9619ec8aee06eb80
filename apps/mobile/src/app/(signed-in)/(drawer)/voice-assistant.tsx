export { VoiceAssistantScreen as default } from '../../../features/voice-assistant/screens/voice-assistant-screen.tsx';
