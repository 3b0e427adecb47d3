export { DraftScreen as default } from '@/components/subtitles/draft-screen'
