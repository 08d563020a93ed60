import { expect, test } from 'vitest'
import { productIdFor, seatsOfProduct } from './products'

test('every seat count has its own product, which reads back as that count', () => {
  expect(productIdFor(3)).toBe('kr.musarok.app.seats.3')
  for (let seats = 1; seats <= 50; seats++) expect(seatsOfProduct(productIdFor(seats))).toBe(seats)
})

test.each(['0', '51', '03', '1.5', '1e1', '-1', ' 3', ''])('seats.%j is not sold', (ending) => {
  expect(seatsOfProduct(`kr.musarok.app.seats.${ending}`)).toBeUndefined()
})

test("another app's product is not ours", () => {
  expect(seatsOfProduct('com.example.app.seats.3')).toBeUndefined()
})
