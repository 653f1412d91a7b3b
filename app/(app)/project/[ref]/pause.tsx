export { PauseScreen as default } from '@/features/incident/project/pause-screen';
