/** The first `limit` rows by time in `order`, from `start` to `end`, both inclusive. */
export interface RangeQuery {
  start: number;
  end: number;
  limit: number;
  order: 'asc' | 'desc';
}
