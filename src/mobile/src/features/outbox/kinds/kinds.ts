import type { Item, ItemOf } from '../items'
import { caption } from './caption'
import { create } from './create'
import { deletion } from './deletion'
import { discard } from './discard'
import { edit } from './edit'
import type { Kind } from './kind'
import { photo } from './photo'
import { photoRemoval } from './photoRemoval'
import { recording } from './recording'
import { signature } from './signature'

const KINDS: { [Name in Item['kind']]: Kind<ItemOf<Name>> } = {
  caption,
  create,
  deletion,
  discard,
  edit,
  photo,
  photoRemoval,
  recording,
  signature,
}

export function kindOf(item: Item): Kind<Item> {
  return KINDS[item.kind]
}
