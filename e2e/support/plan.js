/** Sets `student`'s plan for the demo machine's first function, from `author`'s own app. */
export async function setPlan(server, student, plan, author = student) {
  const { machineId } = server.demo;
  const admin = await server.signIn('admin');
  const { functions } = await admin.api('GET', `/machines/${machineId}`);
  return author.api('PUT', `/users/${student.user.id}/plans/${machineId}/${functions[0].id}`, plan);
}
