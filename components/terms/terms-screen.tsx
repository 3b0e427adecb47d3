import { useState, type ReactElement } from 'react'
import { LexiconList } from './lexicon-list'
import { TermList } from './term-list'
import { Choice } from '@/components/ui/choice'
import { useStrings } from '@/hooks/use-strings'

export function TermsScreen(): ReactElement {
  const strings = useStrings()
  const [list, setList] = useState<keyof typeof strings.terms.lists>('word')
  const header = (
    <Choice
      variant="bare"
      label={strings.terms.list}
      options={strings.terms.lists}
      value={list}
      onChange={setList}
    />
  )
  return list === 'lexicon' ? (
    <LexiconList header={header} />
  ) : (
    <TermList kind={list} header={header} />
  )
}
