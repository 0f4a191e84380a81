from sqlmodel import Field, SQLModel


class LoadedCatalogSource(SQLModel, table=True):
    """A default source that was loaded once. It is not loaded again after an editor removes it."""

    __tablename__ = "loaded_catalog_sources"

    url: str = Field(primary_key=True)
