export { DraftsScreen as default } from '@/components/subtitles/drafts-screen'
