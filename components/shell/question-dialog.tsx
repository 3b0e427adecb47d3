import type { ReactElement } from 'react'
import { QuestionSheet } from '@/components/ui/question-sheet'
import { useNotices } from '@/stores/notices'

export function QuestionDialog(): ReactElement | null {
  const question = useNotices((notices) => notices.question)
  return question && <QuestionSheet {...question} onAnswer={question.answer} />
}
