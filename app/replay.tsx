export { ReplayScreen as default } from '@/components/replay/ReplayScreen';
