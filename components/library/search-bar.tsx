import Plus from 'lucide-react-native/icons/plus'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Field } from '@/components/ui/field'
import { flex, Row } from '@/components/ui/row'
import { prepareSearch } from '@/lib/script/search'
import { strings } from '@/lib/strings'
import { scripts } from '@/stores/library'

export type SearchBarProps = { onSearch(query: string): void; onCreate(): void }

const text = strings.library

/** The field holds its own text, so that a keystroke does not render the bar. */
export const SearchBar = memo(function SearchBar({
  onSearch,
  onCreate,
}: SearchBarProps): ReactElement {
  return (
    <Row>
      <View style={flex.fill}>
        <Field
          variant="search"
          label={text.search}
          onChangeText={onSearch}
          onFocus={() => prepareSearch(scripts.all())}
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      <Button variant="primary" icon={Plus} label={text.new} onPress={onCreate} />
    </Row>
  )
})
