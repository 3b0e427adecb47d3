export { PrompterScreen as default } from '@/components/prompter/prompter-screen'
