import type { Attributes, Model, ModelStatic, WhereOptions } from 'sequelize';

const BATCH_SIZE = 5000;

/** One statement for a large backlog would pass the statement timeout, and never finish. */
export async function destroyInBatches<Row extends Model>(
  model: ModelStatic<Row>,
  where: WhereOptions<Attributes<Row>>,
): Promise<void> {
  let count = BATCH_SIZE;
  while (count === BATCH_SIZE) count = await model.destroy({ where, limit: BATCH_SIZE });
}
