export default `
-- The progress of running imports, which any server process may be asked for.
create table import_runs (
  id uuid primary key,
  processed_count integer not null,
  total_count integer not null,
  updated_at timestamptz not null
);
`
