export { TakesScreen as default } from '@/components/takes/takes-screen'
