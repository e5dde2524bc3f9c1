/** Adds the names of today to a query on `functions` joined to `machines`. */
export const withNames = (functions) =>
  functions
    .innerJoin('gyms', 'gyms.id', 'machines.gymId')
    .select(['machines.gymId', 'gyms.name as gymName'])
    .select(['functions.machineId', 'machines.name as machineName'])
    .select([
      'functions.id as functionId',
      'functions.name as functionName',
      'functions.muscleGroup',
    ]);

export const onItsFunction = (table) => (join) =>
  join
    .onRef(`${table}.machineId`, '=', 'functions.machineId')
    .onRef(`${table}.functionId`, '=', 'functions.id');
