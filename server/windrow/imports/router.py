from urllib.parse import unquote

from fastapi import APIRouter, Depends, UploadFile

from windrow.auth.dependencies import get_detached_owner
from windrow.core.uploads import MULTIPART_OVERHEAD_BYTES, check_upload_size
from windrow.imports.limits import MAX_FILE_BYTES
from windrow.imports.schemas import CustomerImportResponse, FieldImportResponse
from windrow.imports.service import parse_customer_file, parse_field_file

router = APIRouter(
    prefix="/imports",
    tags=["imports"],
    # Parsing takes seconds, so it must not hold one of the database sessions that sync requests wait for.
    dependencies=[Depends(get_detached_owner)],
    max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
)


def read_upload(file: UploadFile) -> tuple[str, bytes]:
    """Return the name and the content of file. React Native sends the name percent-encoded."""
    check_upload_size(file, MAX_FILE_BYTES)
    return unquote(file.filename or ""), file.file.read()


@router.post("/customers")
def parse_customers(file: UploadFile) -> CustomerImportResponse:
    """Return the cells of a CSV or XLSX file as text. Nothing is stored."""
    return CustomerImportResponse(sheets=parse_customer_file(*read_upload(file)))


@router.post("/fields")
def parse_fields(file: UploadFile) -> FieldImportResponse:
    """Return the polygons of a GeoPackage, GeoJSON or KML file, or of a zip of these and shapefiles."""
    return FieldImportResponse(layers=parse_field_file(*read_upload(file)))
