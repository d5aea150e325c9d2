from sqlmodel import select


async def list_rows(runtime, table_class):
    async with runtime.open_context(is_read_only=True) as context:
        return (await context.session.exec(select(table_class))).all()
