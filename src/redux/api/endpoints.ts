import type { Input, Reply, RouteName } from '@nabda/core/contract'
import type {
  EndpointBuilder,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
  TagDescription,
} from '@reduxjs/toolkit/query'
import type { TagType } from './api'
import type { CallInput, baseQuery } from './baseQuery'
import { offlineKey } from './offlineCache'

type Base = typeof baseQuery
export type Build = EndpointBuilder<Base, TagType, 'api'>
export type Mutation<Given, Result> = MutationDefinition<Given, Base, TagType, Result, 'api'>

/** A route's `{params, query, body}`, or nothing if it takes none. */
type Arg<Name extends RouteName> = unknown extends Input<Name> ? void : Input<Name>

type TagList = readonly TagDescription<TagType>[]

/** What a read provides, or a write makes stale. A refused write refreshes them too. */
export type Tagged<Given> = { tags?: TagList | ((input: Given) => TagList) }

export function tagsFor<Given>({
  tags = [],
}: Tagged<Given>): (result: unknown, error: unknown, input: Given) => TagList {
  return (_result, _error, input) => (typeof tags === 'function' ? tags(input) : tags)
}

type ReadOptions<Name extends RouteName> = Tagged<Arg<Name>> & {
  /**
   * Keeps the reply on the phone. Never for staff's data. `latest` keeps one reply whatever the
   * input, for an input that moves with the date.
   */
  offline?: true | 'latest'
}

export function read<Name extends RouteName>(
  build: Build,
  name: Name,
  options: ReadOptions<Name> = {},
): QueryDefinition<Arg<Name>, Base, TagType, Reply<Name>, 'api'> {
  const { offline } = options
  return build.query<Reply<Name>, Arg<Name>>({
    query: (input) => ({ name, input: input as CallInput }),
    providesTags: tagsFor(options),
    ...(offline && {
      serializeQueryArgs: ({ queryArgs }) => offlineKey(name, offline === true ? queryArgs : null),
    }),
    ...(offline === 'latest' && {
      forceRefetch: ({ currentArg, previousArg }) =>
        JSON.stringify(currentArg) !== JSON.stringify(previousArg),
    }),
  })
}

export function write<Name extends RouteName>(
  build: Build,
  name: Name,
  options: Tagged<Arg<Name>> = {},
): Mutation<Arg<Name>, Reply<Name>> {
  return build.mutation<Reply<Name>, Arg<Name>>({
    query: (input) => ({ name, input: input as CallInput }),
    invalidatesTags: tagsFor(options),
  })
}

type PageQuery = Record<string, string | number>

type PageOptions<Name extends RouteName> = Tagged<Arg<Name>> & {
  /** What to add to the query for the page after this one, or null at the end. */
  next: (page: Reply<Name>) => PageQuery | null
}

export function readPages<Name extends RouteName>(
  build: Build,
  name: Name,
  options: PageOptions<Name>,
): InfiniteQueryDefinition<Arg<Name>, PageQuery, Base, TagType, Reply<Name>, 'api'> {
  return build.infiniteQuery<Reply<Name>, Arg<Name>, PageQuery>({
    infiniteQueryOptions: { initialPageParam: {}, getNextPageParam: options.next },
    query: ({ queryArg, pageParam }) => {
      const input = queryArg as CallInput | undefined
      return { name, input: { ...input, query: { ...input?.query, ...pageParam } } }
    },
    providesTags: tagsFor(options),
  })
}
