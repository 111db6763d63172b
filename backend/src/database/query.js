// `database` is a pool or a transaction. `statement` comes from the `sql` tag, which binds every
// interpolated value as a parameter.
export {default as sql, empty, join, raw} from 'sql-template-tag';

const statementNames = new Map();

// A named statement is parsed once per connection. Texts hold no values, so the map stays small.
function getStatementName(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function sendStatement(database, {text, values}) {
  return database.query({name: getStatementName(text), text, values, rowMode: 'array'});
}

function convertToCamelCase(columnName) {
  return columnName.replace(/_(.)/g, (match, letter) => letter.toUpperCase());
}

/** Returns all rows, with column names in camel case. */
export async function queryRows(database, statement) {
  const result = await sendStatement(database, statement);
  const keys = result.fields.map(field => convertToCamelCase(field.name));
  return result.rows.map(columns => {
    const row = {};
    keys.forEach((key, index) => (row[key] = columns[index]));
    return row;
  });
}

/** Returns the first row, or undefined. */
export async function queryRow(database, statement) {
  const [row] = await queryRows(database, statement);
  return row;
}

/** Returns the first column of each row. */
export async function queryColumn(database, statement) {
  const {rows} = await sendStatement(database, statement);
  return rows.map(([value]) => value);
}

export async function executeStatement(database, statement) {
  await sendStatement(database, statement);
}
