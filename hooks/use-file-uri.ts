import { useEffect, useState } from 'react'
import type { FileRef } from '@/device/files/contract'
import { files } from '@/device/files/files'
import { log } from '@/stores/log'

/** Null until the file can be opened. */
export function useFileUri({ folder, name }: FileRef): string | null {
  const [found, setFound] = useState<{ name: string; uri: string | null }>()
  useEffect(() => {
    const opening = files.uri({ folder, name }).catch((cause) => {
      log.error('open file', cause)
      return null
    })
    void opening.then((uri) => setFound({ name, uri }))
    return () => void opening.then((uri) => uri && files.releaseUri(uri))
  }, [folder, name])
  return found?.name === name ? found.uri : null
}
