import { useStore } from 'zustand';

import {
  createSearchIndex,
  getCustomerSearchText,
  getProductSearchText,
  type SearchIndex,
} from '@/domain/search';
import type { Customer, Product } from '@/domain/types';
import type { ReplicaState } from '@/stores/replica/replica';

import { useWorkspace } from './services';

// A collection's map keeps its identity until a pull changes it, so screens share one index.
const productIndexes = new WeakMap<object, SearchIndex<Product>>();
const customerIndexes = new WeakMap<object, SearchIndex<Customer>>();

/** `selectValue` must return a stored value, not a new object or array. */
export function useReplica<Value>(selectValue: (replica: ReplicaState) => Value): Value {
  return useStore(useWorkspace().replica.store, selectValue);
}

/** False until the first pull has completed; an empty collection means nothing before that. */
export function useHasPulled(): boolean {
  return useReplica((replica) => replica.position !== null);
}

/** Every product, active or not. Query it with `searchIndex`. */
export function useProductIndex(): SearchIndex<Product> {
  const products = useReplica((replica) => replica.products);
  return getCachedIndex(productIndexes, products, getProductSearchText);
}

/** Every customer, archived or not. Query it with `searchIndex`. */
export function useCustomerIndex(): SearchIndex<Customer> {
  const customers = useReplica((replica) => replica.customers);
  return getCachedIndex(customerIndexes, customers, getCustomerSearchText);
}

function getCachedIndex<Item>(
  cache: WeakMap<object, SearchIndex<Item>>,
  itemsById: ReadonlyMap<string, Item>,
  getText: (item: Item) => string,
): SearchIndex<Item> {
  const index = cache.get(itemsById) ?? createSearchIndex(itemsById.values(), getText);
  cache.set(itemsById, index);
  return index;
}
