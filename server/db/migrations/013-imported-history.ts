export default `
-- An import showed that the rider had bought or ridden before, which ends her trial for good.
alter table users add has_imported_history boolean not null default false;
`
